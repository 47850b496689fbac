import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { Device } from '../types/device';

export const copyText: Device['copyText'] = async text => Clipboard.setString(text);

export const shareText: Device['shareText'] = async (message, title) => {
  // `title` heads Android's chooser, and `subject` is the subject of an e-mail.
  await Share.open({ message, title, subject: title, failOnCancel: false });
};
