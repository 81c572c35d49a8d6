import type { FileUploader, ProgressListener } from '../../services/video';

export function startXhrUpload(
  url: string,
  contentType: string,
  body: Parameters<XMLHttpRequest['send']>[0],
  onProgress: ProgressListener,
): ReturnType<FileUploader> {
  const request = new XMLHttpRequest();
  const response = new Promise<number>((resolve, reject) => {
    request.onload = () => resolve(request.status);
    request.onerror = reject;
    request.ontimeout = reject;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', contentType);
    request.send(body);
  });
  return { response, cancelUpload: () => request.abort() };
}
