import type { settingsCalls } from '../../../domain/settings/calls';
import type { Handlers } from '../access/handler';
import { editSession, latestSessions } from '../access/sessions';
import { markChanged } from '../core/changes';
import { readOne } from '../core/documents';
import { transact } from '../core/transact';
import { businesses } from '../people/records';
import { enrolKey, sendEnrolmentCode, withdrawKey } from './biometrics';
import { changeMobile } from './changeMobile';

export const settingsHandlers: Handlers<typeof settingsCalls> = {
  async getProfile(bank, { user }) {
    const business = user.businessId && (await readOne(businesses(bank).doc(user.businessId)));
    return { ...user, business: business || null };
  },

  async listDevices(bank, caller) {
    const sessions = await latestSessions(bank, caller.uid);
    return {
      devices: sessions.map(({ id, deviceName, publicKey, createdAt, lastActiveAt }) => ({
        sessionId: id,
        name: deviceName,
        isThisDevice: id === caller.session.id,
        biometricsOn: publicKey !== null,
        signedInAt: createdAt,
        lastUsedAt: lastActiveAt,
      })),
    };
  },

  removeDevice: (bank, { uid }, { sessionId }) =>
    transact(bank, async tx => {
      (await editSession(tx, bank, uid, sessionId))?.end();
      // The rules deny this update to the removed phone's listener, which makes that phone sign
      // out.
      markChanged(tx, bank, uid, 'profile');
      return {};
    }),

  requestBiometricsCode: sendEnrolmentCode,
  turnOnBiometrics: (bank, caller, { publicKey, code }) => enrolKey(bank, caller, publicKey, code),
  turnOffBiometrics: withdrawKey,
  changeMobile: (bank, _agent, { userId, mobile }) => changeMobile(bank, userId, mobile),
};
