import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../../i18n';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
}

export function SearchField({ label, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label ?? t('common.actions.search')}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => fieldProps.onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
