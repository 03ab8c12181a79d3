import { DEFAULT_AVATAR } from '@frutear/core/avatar';
import { NICKNAME_LENGTH } from '@frutear/core/profile';
import { cleanLine } from '@frutear/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useProfileMutation } from '../../hooks/account/useProfile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { validatePublicText } from '../../lib/textValidation';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Layout';
import { Footer, ScrollBody, Toolbar } from '../base/Screen';
import { AvatarIcon } from '../base/SpriteIcons';
import { TextField } from '../base/TextField';
import { AvatarPicker } from './AvatarPicker';

function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  useDiscardGuard(hasUnsavedInput);
  return null;
}

export function AvatarForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?: () => void;
}) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [avatar, setAvatar] = useState(user.avatar ?? DEFAULT_AVATAR);
  const [nickname, setNickname] = useState(user.nickname);
  const [showsErrors, setShowsErrors] = useState(false);
  const mutation = useProfileMutation();
  const nicknameError = validatePublicText(nickname, NICKNAME_LENGTH);

  function submitProfile() {
    if (nicknameError) setShowsErrors(true);
    else mutation.mutate({ avatar, nickname }, { onSuccess: () => onSaved?.() });
  }

  return (
    <>
      {/* The first setup runs outside the navigator, and has no Back. */}
      {user.avatar && (
        <DiscardGuard
          hasUnsavedInput={cleanLine(nickname) !== user.nickname && !mutation.isPending}
        />
      )}
      <Toolbar>
        <Row gap="md">
          <AvatarIcon avatar={avatar} scale={4.5} />
          <Column fills>
            <TextField
              label={t('avatar.nickname')}
              hint={t('avatar.nicknameHint')}
              value={nickname}
              onChangeText={setNickname}
              error={showsErrors ? nicknameError : undefined}
              autoCorrect={false}
              enterKeyHint="done"
            />
          </Column>
        </Row>
      </Toolbar>
      <ScrollBody>
        <AvatarPicker avatar={avatar} onChange={setAvatar} />
      </ScrollBody>
      <Footer>
        <Button label={submitLabel} isBusy={mutation.isPending} onPress={submitProfile} />
      </Footer>
    </>
  );
}
