import type {
  FollowupReply,
  FollowupRequest,
  PairingReply,
  PairingRequest,
  ReadingReply,
  ReadingRequest,
} from '@/types/contract';

/** Turns a request's findings into text. `signal` aborts when the app hangs up. */
export interface Writer {
  reading(request: ReadingRequest, signal: AbortSignal): Promise<ReadingReply>;
  pairing(request: PairingRequest, signal: AbortSignal): Promise<PairingReply>;
  followup(request: FollowupRequest, signal: AbortSignal): Promise<FollowupReply>;
}
