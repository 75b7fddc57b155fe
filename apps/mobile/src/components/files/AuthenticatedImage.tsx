import { endpoints } from '@hoa/contract';
import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useEndpointCall } from '../../api/hooks';
import { useServices } from '../../services';
import { useUserSession } from '../../session/contexts';
import { Icon } from '../../ui';

interface AuthenticatedImageProps {
  /** A path on the server whose content never changes. */
  url: string;
  /** Omit it inside a control that has its own label. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

/** The cache key is `url` alone, so an image that was shown once also shows offline and after a token change. */
export function AuthenticatedImage({
  url,
  label,
  contentFit = 'cover',
  style,
}: AuthenticatedImageProps): ReactNode {
  const { apiUrl, networkMonitor } = useServices();
  const session = useUserSession();
  const getMe = useEndpointCall(endpoints.getMe);
  const [accessToken, setAccessToken] = useState(session.getTokens().accessToken);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useEffect(() => networkMonitor.subscribe(() => setFailedUrl(null)), [networkMonitor]);

  const source = useMemo(
    () => ({ uri: apiUrl + url, cacheKey: url, headers: { authorization: `Bearer ${accessToken}` } }),
    [accessToken, apiUrl, url],
  );

  // The error has no HTTP status. Any API call refreshes an expired token, and a new token reloads the image.
  const retryWithCurrentToken = useCallback(() => {
    void getMe({})
      .catch(() => undefined)
      .then(() => {
        const currentToken = session.getTokens().accessToken;
        setAccessToken(currentToken);
        setFailedUrl(currentToken === accessToken ? url : null);
      });
  }, [accessToken, getMe, session, url]);

  const hasFailed = failedUrl === url;
  const isLabeled = label !== undefined;
  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'img' : undefined}
      aria-label={isLabeled && hasFailed ? `${label}, couldn't be loaded` : label}
      style={[styles.frame, style]}
    >
      {hasFailed ? (
        <Icon glyph={ImageOff} />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          onError={retryWithCurrentToken}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
