import { memberApi } from '@aiteam/contract/members';
import { userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '@/api/cache';
import { http } from '@/api/request';
import { closeAllSheets } from '@/components/layers';
import { i18n } from '@/i18n';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';
import { fakeAdapter, fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { listOf, me, myMembership, workspace } from './fixtures';
import { setWindowWidth, stopServices } from './harness';

// A lazy screen is compiled when it is first opened, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
http.defaults.adapter = fakeAdapter;

// A timer that collects unused answers would keep Jest from exiting.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

beforeEach(() => {
  setWindowWidth(390);
  fakeApi.on(userApi.me, me);
  fakeApi.on(workspaceApi.list, listOf([workspace]));
  fakeApi.on(memberApi.list, listOf([myMembership]));
});

afterEach(async () => {
  cleanup();
  stopServices();
  closeAllSheets();
  queryClient.clear();
  useSession.setState({ session: null });
  usePreferences.setState(usePreferences.getInitialState());
  fakeApi.reset();
  fakeSocket.reset();
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
