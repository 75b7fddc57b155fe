import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile, Row, useColors, type IconGlyph } from '../../ui';
import type { RowProps } from '../../ui/Row';
import type { FileAction, RemoteFile } from './use-remote-file';

interface FileRowProps extends Pick<RowProps, 'title' | 'subtitle'> {
  icon: IconGlyph;
  file: RemoteFile;
  /** From `useOpenFile` or `useShareFile`. */
  action: FileAction;
}

/** A row that downloads `file`, and shows its progress. */
export function FileRow({ icon, file, action, ...textProps }: FileRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      leading={<IconTile icon={icon} tone="primary" />}
      trailing={
        action.isRunning ? <ActivityIndicator aria-label="Preparing" color={colors.textMuted} /> : undefined
      }
      onPress={() => action.run(file)}
      {...textProps}
    />
  );
}
