import * as z from 'zod';
import { ComputerAction } from './approvals';
import { Id } from './fields';

/** Connectors have a Socket.IO namespace of their own, so they never hear what the app does. */
export const CONNECTOR_NAMESPACE = '/connector';

export const SkillFile = z.object({ path: z.string(), base64: z.base64() });
export type SkillFile = z.infer<typeof SkillFile>;

export const Job = z.object({
  agentName: z.string(),
  action: ComputerAction,
  skillFiles: z.array(SkillFile),
});
export type Job = z.infer<typeof Job>;

export const JobResult = z.union([
  z.object({ output: z.record(z.string(), z.json()) }),
  z.object({ refusal: z.string() }),
]);
export type JobResult = z.infer<typeof JobResult>;

export const JobReport = z.object({ id: Id, result: JobResult });

export type DismissalReason = 'unlinked' | 'replaced';

export interface ServerToConnector {
  /** A job is ready to be taken. */
  job: (id: string) => void;
  stop: (id: string) => void;
  dismissed: (reason: DismissalReason) => void;
}

export interface ConnectorToServer {
  /** A job is handed over once, and not after its run has ended. */
  take: (id: string, ack: (job: Job | null) => void) => void;
  report: (report: z.infer<typeof JobReport>) => void;
}
