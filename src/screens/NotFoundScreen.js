import { DeadEnd } from '../components/shell/DeadEnd';

export default function NotFoundScreen() {
  return (
    <DeadEnd
      heading="Page not found"
      icon="compass"
      title="There is nothing at this address"
      message="The link may be old, or a part of it may be missing."
    />
  );
}
