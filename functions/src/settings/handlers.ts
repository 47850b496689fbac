import type { settingsCalls } from '../../../domain/settings/calls';
import type { Handlers } from '../access/handler';
import { deviceOf, endSession, latestSessions } from '../access/sessions';
import { readOne } from '../core/documents';
import { businesses } from '../people/records';
import { enrolKey, withdrawKey } from './biometrics';
import { changeMobile } from './changeMobile';
import { changePassword } from './changePassword';

export const settingsHandlers: Handlers<typeof settingsCalls> = {
  async getProfile(bank, { user }) {
    const business = user.businessId && (await readOne(businesses(bank).doc(user.businessId)));
    return { ...user, business: business || null };
  },

  async listDevices(bank, caller) {
    const sessions = await latestSessions(bank, caller.uid);
    return {
      devices: sessions.map(session => ({
        ...deviceOf(session),
        isThisDevice: session.id === caller.session.id,
      })),
    };
  },

  removeDevice: (bank, { uid }, { sessionId }) => endSession(bank, uid, sessionId, 'removed'),
  changePassword,
  turnOnBiometrics: (bank, caller, { publicKey, code }) => enrolKey(bank, caller, publicKey, code),
  turnOffBiometrics: withdrawKey,
  changeMobile: (bank, _agent, { userId, mobile }) => changeMobile(bank, userId, mobile),
};
