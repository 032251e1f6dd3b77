import { flattenWebAnswers, isBlankAnswer, type Answers } from '@field-visit/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import { AnswerRow } from './answer-row';
import { useAnswerFormat } from './answer-texts';

// Raster formats only: an SVG can refer to remote content.
const IMAGE_DATA_URL_PATTERN = /^data:image\/(?:jpeg|png|webp|gif);base64,/i;

function ImageAnswer({ label, uri }: { label: string; uri: string }) {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={styles.answer}>
      <Text variant="bodySmall" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        style={[styles.image, { backgroundColor: colors.surface }]}
      />
    </Column>
  );
}

export function WebAnswers({ answers }: { answers: Answers }) {
  const { t } = useTranslation();
  const formatAnswer = useAnswerFormat();
  const pairs = flattenWebAnswers(answers);
  if (pairs.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t('review.noWebAnswers')}
      </Text>
    );
  }
  return pairs.map(([path, answer], index) => {
    const label = path.join(' › ');
    if (typeof answer === 'string' && IMAGE_DATA_URL_PATTERN.test(answer)) {
      return <ImageAnswer key={index} label={label} uri={answer} />;
    }
    return (
      <AnswerRow
        key={index}
        label={label}
        text={formatAnswer(answer)}
        isBlank={isBlankAnswer(answer)}
      />
    );
  });
}

const styles = StyleSheet.create({
  answer: { paddingVertical: 5 },
  image: { height: 180, borderRadius: radii.control },
});
