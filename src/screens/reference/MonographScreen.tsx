import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Chip, ChipScroller } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { MissingRecordScreen } from '@/components/ScreenLoader';
import { Section } from '@/components/Section';
import { FieldHint } from '@/components/form/LabeledField';
import { CONTENT_ORIGIN_TEXT, findMonograph } from '@/domain/reference';
import { capitalizeText } from '@/domain/text';
import { useReference } from '@/hooks/reference';
import type { StackScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme/metrics';

import { Differentials, PreventionChecklist, TreatmentClasses } from './MonographParts';
import { ProtocolNoteCard } from './ProtocolNoteCard';

export function MonographScreen({ route: { params } }: StackScreenProps<'Monograph'>): ReactNode {
  const reference = useReference();
  const scrollRef = useRef<ScrollView>(null);
  const [sectionOffsets] = useState(() => new Map<string, number>());
  const [currentTitle, setCurrentTitle] = useState('Signs');
  const monograph = findMonograph(reference, params.monographId);
  if (!monograph) return <MissingRecordScreen title="Monograph" />;

  const sections = Object.entries({
    Signs: <BulletList items={monograph.signs} />,
    Differentials: <Differentials monograph={monograph} />,
    Diagnosis: <BulletList items={monograph.diagnosis} />,
    Samples: <BulletList items={monograph.samples} />,
    Treatment: <TreatmentClasses monograph={monograph} />,
    Withdrawal: <Notice tone="error" message={monograph.withdrawalNotes} />,
    Prevention: <PreventionChecklist monograph={monograph} />,
  });

  function handleScroll(scrollY: number): void {
    const reachedSection = sections.findLast(
      ([title]) => (sectionOffsets.get(title) ?? Infinity) <= scrollY + SPACING.xl,
    );
    setCurrentTitle(reachedSection?.[0] ?? 'Signs');
  }

  return (
    <ScrollScreen
      title={monograph.title}
      subtitle={capitalizeText(monograph.bodySystem)}
      scrollRef={scrollRef}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      banner={
        <View style={styles.shortcuts}>
          <ChipScroller>
            {sections.map(([title]) => (
              <Chip
                key={title}
                label={title}
                isSelected={title === currentTitle}
                onPress={() => scrollRef.current?.scrollTo({ y: sectionOffsets.get(title) })}
              />
            ))}
          </ChipScroller>
        </View>
      }
    >
      {reference.protocolNotes
        .filter(({ monographId }) => monographId === monograph.id)
        .map((note) => (
          <ProtocolNoteCard key={note.id} note={note} />
        ))}
      {sections.map(([title, content]) => (
        <Section
          key={title}
          title={title}
          onLayout={({ nativeEvent }) => sectionOffsets.set(title, nativeEvent.layout.y)}
        >
          {content}
        </Section>
      ))}
      <FieldHint>{CONTENT_ORIGIN_TEXT}</FieldHint>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
