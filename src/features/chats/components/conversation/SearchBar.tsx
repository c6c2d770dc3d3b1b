import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { IconButton, ProgressBar, Text } from '@/shared/ui';

import { type MessageSearch, SEARCH_MAX_DEPTH } from '../../hooks/useMessageSearch';

/** Replaces the composer during a search: the position among the matches, the progress and the depth. */
export function SearchBar({ search }: { search: MessageSearch }) {
  const { t } = useTranslation();
  const { query, matchIds, matchIndex, isScanning, hasFailed, selectOlderMatch, selectNewerMatch } =
    search;

  function getResultText() {
    if (query.length === 0) return t('chats.search.hint');
    if (matchIds.length > 0)
      return t('chats.search.position', { position: matchIndex + 1, total: matchIds.length });
    return isScanning ? t('chats.search.inProgress') : t('common.noMatches.title');
  }

  return (
    <View style={styles.bar}>
      {isScanning && (
        <View style={styles.progress}>
          <ProgressBar progress={search.progress} label={t('chats.search.inProgress')} />
        </View>
      )}
      <View aria-live="polite" style={styles.texts}>
        <Text variant="label">{getResultText()}</Text>
        <Text variant="chip" weight="medium" color={hasFailed ? 'accent' : 'muted'}>
          {hasFailed
            ? t('chats.search.failed')
            : t('chats.search.depth', { depth: SEARCH_MAX_DEPTH })}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        label={t('chats.search.older')}
        isDisabled={!selectOlderMatch}
        onPress={() => selectOlderMatch?.()}
      />
      <IconButton
        icon="chevron-down"
        label={t('chats.search.newer')}
        isDisabled={!selectNewerMatch}
        onPress={() => selectNewerMatch?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  texts: { flex: 1 },
});
