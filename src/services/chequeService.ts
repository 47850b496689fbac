import { CHEQUE_PHOTO_WIDTH, isInFocus } from '../../domain/cheques/focus';
import type { ChequeDeposit } from '../../domain/cheques/model';
import type { Input } from '../../domain/contract';
import { chequeDrafted, type ChequePhoto, type Side } from '../store/chequeSlice';
import { selectUserId } from '../store/sessionSlice';
import type { Photo } from '../types/camera';
import { NoAnswer } from './noAnswer';
import { uploadFile } from './photoService';
import type { Runtime } from './runtime';

type Deposit = Input<'depositCheque'>;

export type DraftDeposit = Pick<
  Deposit,
  'accountId' | 'amountPence' | 'payerName' | 'shownChargePence'
> &
  Record<Side, ChequePhoto>;

export async function findPhotoFault(
  { device }: Runtime,
  photo: Photo,
): Promise<string | undefined> {
  if (photo.width < CHEQUE_PHOTO_WIDTH) {
    return `This photo is ${photo.width} pixels wide, and we need at least ${CHEQUE_PHOTO_WIDTH}. If a retake is no wider, pay the cheque in at a branch.`;
  }
  return isInFocus(await device.camera.readGrey(photo, CHEQUE_PHOTO_WIDTH))
    ? undefined
    : 'This photo is out of focus. Hold your phone still, in good light, and retake it.';
}

/** Uploads whichever photos have not gone yet, and then makes the deposit. */
export async function depositCheque(
  runtime: Runtime,
  draft: DraftDeposit,
  idempotencyKey: string,
): Promise<ChequeDeposit> {
  const { call, store } = runtime;
  const { front, back, ...details } = draft;
  const userId = selectUserId(store.getState());

  async function keyOf(side: Side, photo: ChequePhoto) {
    const key = photo.key ?? (await uploadFile(runtime, 'cheque', photo.fileName));
    // A sign-out during the upload has emptied the draft, and it must stay empty.
    if (selectUserId(store.getState()) !== userId) throw new NoAnswer();
    store.dispatch(chequeDrafted({ [side]: { ...photo, key } }));
    return key;
  }

  return call('depositCheque', {
    ...details,
    frontKey: await keyOf('front', front),
    backKey: await keyOf('back', back),
    idempotencyKey,
  });
}
