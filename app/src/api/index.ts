export { patchCache, patchItems, queryClient, readCache, refresh, writeCache, type ItemOf } from './cache';
export { ApiError, hasCode, isRefusal } from './errors';
export { useAction, useApi, usePagedApi, type PagedQuery } from './hooks';
export { request } from './request';
export { serverUrl } from './server';
export { upload, type UploadFile } from './upload';
