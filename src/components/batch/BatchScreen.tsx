import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { membersOf, useJobs } from '@/jobs';
import { spacing } from '@/theme';

import { JobRow, openJob } from '../history/JobRow';
import { MissingJob } from '../MissingJob';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { BatchActions } from './BatchActions';
import { BatchSummary } from './BatchSummary';
import { UnreadableRow } from './UnreadableRow';

/** A batch's Progress and its Result in one: the whole at the top, and a row for each file. */
export function BatchScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const state = useJobs();
  const batch = state.batches.find((each) => each.id === id);
  const jobs = batch ? membersOf(batch, state.jobs) : [];
  if (!batch || jobs.length === 0) return <MissingJob />;

  return (
    <Screen scroll={false} footer={<BatchActions jobs={jobs} />}>
      <FlashList
        data={[...batch.unreadable, ...jobs]}
        keyExtractor={(file) => file.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<BatchSummary batch={batch} jobs={jobs} />}
        ListHeaderComponentStyle={styles.summary}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Section>
              {'reason' in item ? <UnreadableRow file={item} /> : <JobRow job={item} onPress={() => openJob(item)} />}
            </Section>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: spacing.lg }, row: { paddingBottom: spacing.sm } });
