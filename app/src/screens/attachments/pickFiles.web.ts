import type { UploadFile } from '@/api';

// Expo's pickers decode each file in the browser, and refuse types such as HEIC that the server reads.
function chooseFiles(options: {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}): Promise<UploadFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export const takePhoto = (): Promise<UploadFile[]> =>
  chooseFiles({ accept: 'image/*', capture: 'environment' });

export const pickMedia = (): Promise<UploadFile[]> =>
  chooseFiles({ accept: 'image/*,video/*,.heic,.heif', multiple: true });

export const pickDocuments = ({ multiple = true } = {}): Promise<UploadFile[]> => chooseFiles({ multiple });

export const pickPicture = (): Promise<UploadFile[]> => chooseFiles({ accept: 'image/*,.heic,.heif' });
