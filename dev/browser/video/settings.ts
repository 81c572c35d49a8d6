import { UPLOAD_FAULT_LABELS } from '../../media/uploadFaults';
import { defineDevSetting } from '../devSetting';

export const cameraSetting = defineDevSetting('camera', 'Camera', {
  stroke: 'Records a stroke',
  atLimit: 'Stops at the limit (60.03 s)',
  overLimit: 'Ignores the limit (75 s)',
  denied: 'Permission denied',
  noCamera: 'Unavailable',
});

export const uploadSetting = defineDevSetting('uploads', 'Video uploads', UPLOAD_FAULT_LABELS);

export const mediaLinkSetting = defineDevSetting('mediaLinks', 'Video links', {
  normal: 'Last 15 minutes',
  expiring: 'Expire after 3 seconds',
});
