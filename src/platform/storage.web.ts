import { getFile } from './web/opfs';

export const outputsDir = '/outputs';
export const importsDir = '/imports';
export const previewsDir = '/previews';

export const displayUri = async (path: string): Promise<string> => URL.createObjectURL(await getFile(path));

export const releaseUri = (uri: string): void => URL.revokeObjectURL(uri);
