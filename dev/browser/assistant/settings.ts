import { MODEL_FAULT_LABELS, setModelFault } from '../../servers/modelFaults';
import { defineDevSetting } from '../devSetting';
import { PORTS } from '../ports';

export const modelSetting = defineDevSetting('model', 'Assistant model', MODEL_FAULT_LABELS);

const sendModelSetting = (): Promise<void> => setModelFault(PORTS.model, modelSetting.getValue());
modelSetting.subscribe(sendModelSetting);
void sendModelSetting();
