// A template as the customer will see it, with the values given so far.
import { fillParts, fillTemplate, type TemplateContent } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { RADIUS, SPACE } from '../../theme';
import { TemplateEnding } from '../thread/Cards';
import { RichText } from '../thread/RichText';
import { Text, YStack } from '../ui';

interface TemplatePreviewProps {
  template: TemplateContent;
  values: string[];
  fileName?: string;
  testID: string;
}

export function TemplatePreview({ template, values, fileName, testID }: TemplatePreviewProps): ReactNode {
  const { header, footer, buttons } = fillParts(template, values);
  const format = template.parts?.header?.format ?? 'text';
  return (
    <YStack
      testID={testID}
      gap={SPACE.tiny}
      padding={SPACE.medium}
      borderRadius={RADIUS.bubble}
      backgroundColor="hovered"
    >
      {format !== 'text' && (
        <Text variant="small" color="muted">
          {t('templates.values.file', { kind: t(`chat.attach.${format}`) })}
          {fileName && `: ${fileName}`}
        </Text>
      )}
      {header ? <Text weight={600}>{header}</Text> : null}
      <RichText styled text={fillTemplate(template.body, values)} />
      <TemplateEnding footer={footer} buttons={buttons} />
    </YStack>
  );
}
