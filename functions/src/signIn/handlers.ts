import type { signInCalls } from '../../../domain/signIn/calls';
import { deviceTag } from '../../../domain/signIn/wording';
import { quotedName } from '../../../domain/text/quotedName';
import type { Handlers } from '../access/handler';
import { changedAtOf } from '../access/logins';
import { editSessions, grantOf } from '../access/sessions';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { users } from '../people/records';
import { freshProofHandlers } from './freshProof';
import { noticePasswordChange } from './passwordChanges';
import { onceProved } from './proof';
import { sendCodeTo } from './sendCode';
import { signOutHandlers } from './signOut';
import { unlockHandlers } from './unlock';

const SIGN_IN = 'signIn';

export const signInHandlers: Handlers<typeof signInCalls> = {
  ...freshProofHandlers,
  ...signOutHandlers,
  ...unlockHandlers,

  async requestSignInCode(bank, { user, login }) {
    await noticePasswordChange(bank, user, login);
    return sendCodeTo(bank, user, { kind: 'signIn', purpose: SIGN_IN, action: 'sign in' });
  },

  async answerSignInCode(bank, { uid, user, login }, { code, deviceName }) {
    await noticePasswordChange(bank, user, login);
    const attempt = { purpose: SIGN_IN, proof: { by: 'code', code } } as const;
    const session = await transact(
      bank,
      onceProved(bank, uid, attempt, async tx => {
        const started = (await editSessions(tx, bank, uid)).start(deviceName, { mayEnrol: true });
        if (!user.loginChangedAt)
          tx.update(users(bank).doc(uid), { loginChangedAt: changedAtOf(login) });
        raiseSecurityAlert(tx, bank, uid, {
          id: `signIn_${started.id}`,
          title: 'A phone has signed in',
          body: `It's listed in Devices as ${quotedName(deviceName) ?? 'a phone'} ${deviceTag(started.id)}.`,
          link: { to: 'devices' },
        });
        return started;
      }),
    );
    return grantOf(bank, uid, session);
  },
};
