import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InputBox, type InputBoxProps } from '@/components/ui/input-box';
import { SPACING } from '@/constants/theme';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  icon?: IconName;
}

export function SearchField({ icon = 'search', ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name={icon} color="textTertiary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            size={18}
            color="textTertiary"
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md } });
