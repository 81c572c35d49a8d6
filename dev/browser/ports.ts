import { getPorts } from '../config';

export const PORTS = getPorts(import.meta.env.BASE_PORT);
