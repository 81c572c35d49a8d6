import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { inspectFile } from '../nutrition';

async function inspectInput(input) {
  const directory = await mkdtemp(`${tmpdir()}/nutrition-`);
  await writeFile(`${directory}/day.json`, JSON.stringify(input));
  return inspectFile(`${directory}/day.json`).finally(() => rm(directory, { recursive: true }));
}

const date = '2026-07-11';

test('the required fields give figures without times or foods', async () => {
  const output = await inspectInput({
    date,
    player: { weightKg: 60 },
    sessions: [{ type: 'match', durationMin: 90 }],
  });
  expect(output).toMatchObject({
    dayType: 'matchday',
    preMatchCarbohydrateG: 90,
    fluidMlPerHour: 500,
    recoveryCarbohydrateG: 60,
    recoveryProteinG: 20,
  });
  expect(output.planItems.filter(({ time, foods }) => time || foods.length > 0)).toEqual([]);
});

test('the optional fields give the own sweat rate and foods that add up', async () => {
  const output = await inspectInput({
    date,
    isHotDay: true,
    player: {
      birthYear: 2014,
      weightKg: 42,
      diet: 'vegan',
      allergens: ['peanut'],
      sweatRateMlPerHour: 650,
    },
    sessions: [{ type: 'match', startTime: '09:00', durationMin: 90 }],
  });
  expect(output.fluidMlPerHour).toBe(650);
  const meal = output.planItems[1];
  expect(meal).toMatchObject({ date, time: '07:00', carbohydrateG: 63 });
  expect(Math.abs(meal.foods.reduce((sum, food) => sum + food.carbohydrateG, 0) - 63)).toBeLessThan(
    6.3,
  );
});

test.each([
  [{ weightKg: 600 }, 'player.weightKg'],
  [{ weightKg: 40, birthYear: 14 }, 'player.birthYear'],
  [{ weightKg: 40, birthYear: 2030 }, 'player.birthYear'],
])('the error for player %j names %s', async (player, fieldPath) => {
  await expect(inspectInput({ date, player })).rejects.toThrow(fieldPath);
});
