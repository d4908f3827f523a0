import { View } from 'react-native';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Icon } from '../controls/Icon';
import type { IconName } from '../controls/Icon';
import { Txt } from '../controls/Txt';
import { showSheet } from './layers';

interface Question<Answer extends string> {
  title: string;
  icon: IconName;
  message: string;
  /** The verbs on the buttons, the main one last. Without any, the sheet only informs. */
  answers: readonly Answer[];
}

/** The one sheet for every question. It resolves to the verb chosen, or to undefined if there was none. */
export function ask<const Answer extends string>({
  title,
  icon,
  message,
  answers,
}: Question<Answer>): Promise<Answer | undefined> {
  return showSheet<Answer>(title, (close) => (
    <>
      <View className="items-center">
        <Icon name={icon} size={48} tone="muted" />
      </View>
      <Txt look="prose" tone="muted" className="text-center">
        {message}
      </Txt>
      <ButtonRow>
        <Button label="Cancel" onPress={() => close()} />
        {answers.map((answer) => (
          <Button
            key={answer}
            label={answer}
            kind={answer === answers.at(-1) ? 'solid' : 'soft'}
            onPress={() => close(answer)}
          />
        ))}
      </ButtonRow>
    </>
  ));
}

export async function askToDiscard(): Promise<boolean> {
  const answer = await ask({
    title: 'Discard your changes?',
    icon: 'edit-3',
    message: 'What you entered here has not been saved.',
    answers: ['Discard'],
  });
  return answer !== undefined;
}
