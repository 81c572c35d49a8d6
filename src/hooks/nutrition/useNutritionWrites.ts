import { buildDrinkCreation, buildDrinkDeletion } from '../../db/drinkLogs';
import {
  buildAdjustmentDeletion,
  buildAdjustmentUpdate,
  buildSettingUpdate,
  buildSweatTestDeletion,
} from '../../db/nutrition';
import { type DateKey, toDateKey } from '../../domain/common/dates';
import type {
  AdjustmentRecord,
  DayAdjustment,
  DrinkLog,
  NutritionSetting,
  SweatTest,
} from '../../domain/nutrition/schemas';
import { useAccount } from '../common/useAccount';
import { useEnqueueWrite } from '../common/useWriteQueue';

interface NutritionWrites {
  saveSetting(setting: NutritionSetting): Promise<void>;
  deleteSweatTest(test: SweatTest): Promise<void>;
  saveAdjustment(date: DateKey, adjustment: DayAdjustment): Promise<void>;
  deleteAdjustment(record: AdjustmentRecord): Promise<void>;
  logDrink(volumeMl: number): Promise<void>;
  deleteDrink(drink: DrinkLog): Promise<void>;
}

export function useNutritionWrites(): NutritionWrites {
  const { userId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  return {
    saveSetting: setting => enqueueWrite(buildSettingUpdate(userId, setting)),
    deleteSweatTest: test => enqueueWrite(buildSweatTestDeletion(userId, test)),
    saveAdjustment: (date, adjustment) =>
      enqueueWrite(buildAdjustmentUpdate(userId, date, adjustment)),
    deleteAdjustment: record => enqueueWrite(buildAdjustmentDeletion(record)),
    logDrink: volumeMl => enqueueWrite(buildDrinkCreation(userId, toDateKey(Date.now()), volumeMl)),
    deleteDrink: drink => enqueueWrite(buildDrinkDeletion(drink)),
  };
}
