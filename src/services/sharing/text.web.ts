/** Many desktop browsers have no share sheet. */
export const canShareText: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    const wasCancelled = error.name === 'AbortError';
    if (!wasCancelled) throw error;
  });
}
