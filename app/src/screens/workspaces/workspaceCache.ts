import { workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import { patchItems } from '@/api';
import { switchTo } from '@/navigation/navigate';

export function showSaved(saved: Workspace): void {
  patchItems(workspaceApi.list, {}, (items) => items.map((other) => (other.id === saved.id ? saved : other)));
}

/** After leaving or deleting a workspace. */
export function exitWorkspace(workspaceId: string): void {
  switchTo('Workspaces', {});
  patchItems(workspaceApi.list, {}, (items) => items.filter(({ id }) => id !== workspaceId));
}
