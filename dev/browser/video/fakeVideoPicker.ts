import { createPickerError, getClipContentType } from '../../../src/domain/video/picker';
import type { VideoPicker } from '../../../src/services/video';
import atLimitClipUrl from '../../clips/test/60.03-seconds.mp4?url';
import overLimitClipUrl from '../../clips/test/75-seconds.mp4?url';
import { createBlobUri } from './fakeFileStore';
import { cameraSetting } from './settings';

const STROKE_CLIP_URLS = Object.values(
  import.meta.glob<string>('../../clips/demo/*.mp4', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);

let recordingCount = 0;

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'video/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Shows the system camera's confirmation screen. Resolves to whether the user keeps the clip. */
function showCameraScreen(clipUrl: string): Promise<boolean> {
  const buttonStyle = 'padding:20px;border:0;background:none;color:#fff;font:17px system-ui';
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Camera';
  dialog.style.cssText =
    'width:100%;height:100%;max-width:none;max-height:none;padding:0;border:0;background:#000';
  dialog.innerHTML = `
    <form method="dialog" style="display:flex;flex-direction:column;height:100%">
      <p style="text-align:center;color:#fff;font:13px system-ui">The preview's camera films a sample clip.</p>
      <video src="${clipUrl}" autoplay loop muted playsinline style="flex:1;min-height:0"></video>
      <div style="display:flex;justify-content:space-between">
        <button value="cancel" style="${buttonStyle}">Cancel</button>
        <button value="use" autofocus style="${buttonStyle}">Use video</button>
      </div>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'use');
    };
  });
}

async function recordFile(): Promise<File | null> {
  const mode = cameraSetting.getValue();
  if (mode === 'denied' || mode === 'noCamera') {
    throw createPickerError(mode);
  }
  const clipUrl = {
    stroke: STROKE_CLIP_URLS[recordingCount % STROKE_CLIP_URLS.length],
    atLimit: atLimitClipUrl,
    overLimit: overLimitClipUrl,
  }[mode];
  recordingCount += 1;
  return (await showCameraScreen(clipUrl))
    ? new File([await (await fetch(clipUrl)).blob()], 'recording.mp4', { type: 'video/mp4' })
    : null;
}

export const fakeVideoPicker: VideoPicker = {
  async pickClip(origin) {
    const file = await (origin === 'camera' ? recordFile() : chooseFile());
    return (
      file && {
        uri: createBlobUri(file),
        contentType: getClipContentType(`${file.type} ${file.name}`),
      }
    );
  },
};
