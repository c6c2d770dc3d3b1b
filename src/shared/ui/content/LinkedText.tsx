import { LinkifyIt } from 'linkify-it';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { TextSpan } from './Text';
import { showToast } from '../../feedback';
import { i18n } from '../../i18n';

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** The error is not reported: its message holds the URL, which is user text. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', i18n.t('common.linkFailed')));
}

/** The content of a `Text` with its web and e-mail addresses made tappable. */
export function LinkedText({ text }: { text: string }) {
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const link of linkify.match(text) ?? []) {
    parts.push(
      text.slice(offset, link.index),
      <TextSpan
        key={link.index}
        role="link"
        color="link"
        style={styles.link}
        onPress={() => openLink(link.url)}
      >
        {link.raw}
      </TextSpan>,
    );
    offset = link.lastIndex;
  }
  return [...parts, text.slice(offset)];
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
