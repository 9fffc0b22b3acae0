export { fakeApi } from './fakeApi';
export { fakeSocket } from './fakeSocket';
export { buildMember, buildWorkspace, listOf, me, myMembership, workspace } from './fixtures';
export { setWindowWidth, startServices, stopServices } from './harness';
export { currentRoute, renderScreen } from './render';
