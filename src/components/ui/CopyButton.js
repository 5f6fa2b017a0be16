import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from './Button';

export function CopyButton({ text, done, ...props }) {
  const { copyText } = usePlatform();
  const [copy] = useAction(() => copyText(text), { done });
  return <Button variant="secondary" icon="copy" onPress={copy} {...props} />;
}
