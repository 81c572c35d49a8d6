import { createReadStream, statSync } from 'node:fs';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';

interface FileTransfer {
  /** Undefined after a network failure or a cancellation. */
  statusCode: Promise<number | undefined>;
  cancelTransfer(): void;
}

/** Streams a file as a PUT body with a Content-Length, as the HTTP stacks of both phones do. */
export function streamFile(
  url: string,
  filePath: string,
  contentType: string,
  onProgress: (sentBytes: number, totalBytes: number) => void,
): FileTransfer {
  const totalBytes = statSync(filePath).size;
  const upload = request(url, {
    method: 'PUT',
    agent: false,
    headers: { 'content-type': contentType, 'content-length': totalBytes },
  });
  const body = createReadStream(filePath);
  body.pipe(upload);
  body.on('data', () => onProgress(body.bytesRead, totalBytes));
  upload.on('close', () => body.destroy());
  return {
    statusCode: new Promise(resolve => {
      upload.on('response', response => resolve(response.resume().statusCode));
      upload.on('error', () => resolve(undefined));
    }),
    cancelTransfer: () => upload.destroy(),
  };
}

/** React Native's XMLHttpRequest on Android, for a `{uri}` body. An abort fires no `onerror`. */
export class FakeAndroidXmlHttpRequest {
  status = 0;
  upload: { onprogress?(event: { loaded: number; total: number }): void } = {};
  onload?: () => void;
  onerror?: () => void;
  private url = '';
  private headers: Record<string, string> = {};
  private transfer: FileTransfer | null = null;

  open(_method: 'PUT', url: string): void {
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  send({ uri }: { uri: string }): void {
    const contentType = this.headers['content-type'];
    if (!contentType) {
      throw new Error('Payload is set but no content-type header specified');
    }
    this.transfer = streamFile(this.url, fileURLToPath(uri), contentType, (loaded, total) =>
      this.upload.onprogress?.({ loaded, total }),
    );
    void this.transfer.statusCode.then((status = 0) => {
      this.status = status;
      if (this.transfer) {
        (status === 0 ? this.onerror : this.onload)?.();
      }
    });
  }

  abort(): void {
    this.transfer?.cancelTransfer();
    this.transfer = null;
  }
}
