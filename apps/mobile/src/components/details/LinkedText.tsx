import { LinkifyIt } from 'linkify-it';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useServices } from '../../services';
import { Text } from '../../ui';
import { useAction } from '../actions/use-action';

/** For an address without a scheme. With every country's domain, "towel.It opens" would be a link. */
const TOP_LEVEL_DOMAINS = ['com', 'org', 'net', 'gov', 'edu', 'info', 'biz', 'app', 'io', 'co', 'ly', 'us'];

const linkMatcher = new LinkifyIt({ fuzzyLink: true, tlds: TOP_LEVEL_DOMAINS })
  .add('ftp:', null)
  .add('//', null);

function Link({ url, label }: { url: string; label: string }): ReactNode {
  const { links } = useServices();
  const openAction = useAction(() => links.openUrl(url));
  return (
    <Text role="link" color="primary" style={styles.link} onPress={() => openAction.run()}>
      {label}
    </Text>
  );
}

/** Selectable text whose web and e-mail addresses open. A link's label is always its own address. */
export function LinkedText({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactNode {
  const matches = linkMatcher.match(text) ?? [];
  return (
    <Text selectable style={style}>
      {matches.map((match, matchIndex) => (
        <Fragment key={match.index}>
          {text.slice(matches[matchIndex - 1]?.lastIndex, match.index)}
          <Link url={match.url} label={match.raw} />
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.lastIndex)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
