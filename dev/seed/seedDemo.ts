import { toDateKey } from '../../src/domain/common/dates';
import { loadModules } from '../stack/loadModules';
import { createOnboardedAccount, runWithoutTriggers, writeDocuments } from './documents';
import { DEMO_ACADEMY, DEMO_PEOPLE, DEMO_PLAYERS, type DemoPerson } from './people';
import type { SeedContext, SeedModule } from './seedModule';

function createDemoAccount({ id, role, displayName, isAcademyMember }: DemoPerson): Promise<void> {
  const player = DEMO_PLAYERS.find(candidate => candidate.id === id);
  return createOnboardedAccount(id, {
    role,
    displayName,
    academyId: isAcademyMember ? DEMO_ACADEMY.id : null,
    ...(player && {
      birthYear: new Date().getFullYear() - player.age - 1,
      handedness: player.handedness,
      weightKg: player.weightKg,
      rating: player.rating,
    }),
  });
}

export function seedDemo(historyFilePath?: string): Promise<void> {
  const context: SeedContext = { today: toDateKey(Date.now()), nowMs: Date.now(), historyFilePath };
  const seedModules = loadModules<SeedModule>('dev/seed', 'Seed.ts');
  return runWithoutTriggers(async () => {
    await Promise.all(DEMO_PEOPLE.map(createDemoAccount));
    await Promise.all(
      seedModules.map(async seedModule =>
        writeDocuments((await seedModule.buildDocuments?.(context)) ?? []),
      ),
    );
    for (const seedModule of seedModules) {
      await seedModule.deriveDocuments?.(context);
    }
  });
}
