import { Share } from 'react-native';

export const canShareText: boolean = true;

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
