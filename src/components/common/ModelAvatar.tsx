import { MODEL_AVATARS } from '@/constants/model-avatars';
import type { ModelInfo } from '@/services/api/generated';

import { IconTile } from './IconTile';

export function ModelAvatar({ avatar = 'sparkle', size }: { avatar?: ModelInfo['avatar']; size: number }) {
  return <IconTile {...MODEL_AVATARS[avatar]} size={size} isRound />;
}
