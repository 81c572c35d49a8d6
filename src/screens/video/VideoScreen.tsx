import type { ReactNode } from 'react';
import { AcademyGate } from '../../components/academy/AcademyGate';
import { Button, EmptyState, Screen } from '../../components/ui';
import { VideoBrowser } from '../../components/video/VideoBrowser';
import { useCurrentUser } from '../../hooks/common/useUser';
import type { ScreenProps } from '../../routes';

export function VideoScreen({ navigation }: ScreenProps<'Video'>): ReactNode {
  const { id, role, academyId } = useCurrentUser();
  const isPlayer = role === 'player';
  if (!isPlayer && academyId === null) {
    return (
      <Screen title="Video">
        <AcademyGate>{null}</AcademyGate>
      </Screen>
    );
  }
  return (
    <Screen
      title="Video"
      isScrollable={false}
      footer={
        <Button
          icon="video"
          label="Record a stroke"
          onPress={() => navigation.navigate('VideoCapture', {})}
        />
      }
    >
      <VideoBrowser
        playerId={isPlayer ? id : null}
        emptyState={
          <EmptyState
            icon="video"
            title="Record your first stroke"
            message={
              isPlayer
                ? 'Film a few swings, then step through them frame by frame.'
                : 'Film a whole group in a row. Clips that your players send appear here too.'
            }
          />
        }
      />
    </Screen>
  );
}
