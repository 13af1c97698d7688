import { limits } from '@/config';
import { useLastMessages } from '@/state/readings/hooks';

/**
 * The questions to offer next: those that a declined answer named, then the chart's own, less any
 * just asked. No fortune is offered straight after help lines.
 */
export function useSuggestions(threadId: string, fromChart: string[]): string[] {
  const messages = useLastMessages(threadId, limits.messagesSent);
  if (!messages) return [];
  const last = messages[messages.length - 1];
  const answer = last?.role === 'assistant' ? last : undefined;
  if (answer?.outcome === 'referred') return [];

  return [...new Set([...(answer?.suggestions ?? []), ...fromChart])].filter(
    (question) => !messages.some((message) => message.role === 'user' && message.text === question),
  );
}
