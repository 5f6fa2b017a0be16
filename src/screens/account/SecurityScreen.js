import { useState } from 'react';
import { AuthenticatorSetup } from '../../components/security/AuthenticatorSetup';
import { BackupCodes } from '../../components/security/BackupCodes';
import { TwoFactorOff } from '../../components/security/TwoFactorOff';
import { TwoFactorOn } from '../../components/security/TwoFactorOn';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { useGetTwoFactorQuery } from '../../services/twoFactor.service';

// The key and the codes are steps of this screen, so that no address or history ever holds them.
export default function SecurityScreen() {
  const twoFactor = useGetTwoFactorQuery();
  const [{ setup, codes }, setStep] = useState({});
  const showCodes = backupCodes => setStep({ codes: backupCodes });
  const finish = () => setStep({});

  if (setup) {
    return (
      <AuthenticatorSetup
        setup={setup}
        onConfirmed={() => showCodes(setup.backupCodes)}
        onCancel={finish}
      />
    );
  }
  if (codes) return <BackupCodes codes={codes} onDone={finish} />;
  return (
    <Page back title="Security" width="narrow" onRefresh={twoFactor.refetch}>
      <QueryState query={twoFactor}>
        {({ enabled, usedCount }) =>
          enabled ? (
            <TwoFactorOn usedCount={usedCount} onNewCodes={showCodes} />
          ) : (
            <TwoFactorOff onSetup={begun => setStep({ setup: begun })} />
          )
        }
      </QueryState>
    </Page>
  );
}
