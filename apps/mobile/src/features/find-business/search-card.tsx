import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Text } from '@salon/ui/components/text';
import { TextField } from '@salon/ui/components/text-field';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../dependencies';
import { resolveSearchText } from '../links/resolve-links';

export function SearchCard(): ReactNode {
  const { t } = useLingui();
  const { apiUrl } = useDependencies();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const exampleAddress = `knip-studio.${new URL(apiUrl).hostname}`;

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function openBusiness(): void {
    const href = resolveSearchText(text, apiUrl);
    setIsInvalid(href === null);
    if (href === null) return;
    Keyboard.dismiss();
    router.push(href);
  }

  return (
    <Card gap="lg">
      <Text variant="heading" headingLevel={2}>{t`Where would you like to book?`}</Text>
      <TextField
        label={t`Salon's link or page name`}
        hint={t`For example knip-studio or ${exampleAddress}`}
        error={isInvalid ? t`Enter a page name, or a link like ${exampleAddress}` : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={openBusiness}
        inputMode="url"
        returnKeyType="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      <Button label={t`Open salon`} onPress={openBusiness} />
    </Card>
  );
}
