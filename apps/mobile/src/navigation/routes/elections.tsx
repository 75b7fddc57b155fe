import type { BallotType, Election } from '@hoa/contract';
import { BallotScreen } from '../../features/governance/elections/BallotScreen';
import { CancelElectionScreen } from '../../features/governance/elections/CancelElectionScreen';
import type { ElectionMeeting, ElectionTemplate } from '../../features/governance/elections/election-form';
import { ElectionEditorScreen } from '../../features/governance/elections/ElectionEditorScreen';
import { ElectionRecordsScreen } from '../../features/governance/elections/ElectionRecordsScreen';
import { ElectionScreen } from '../../features/governance/elections/ElectionScreen';
import { ElectionsScreen } from '../../features/governance/elections/ElectionsScreen';
import { ExtendElectionScreen } from '../../features/governance/elections/ExtendElectionScreen';
import { OpenElectionScreen } from '../../features/governance/elections/OpenElectionScreen';
import { PaperBallotScreen } from '../../features/governance/elections/PaperBallotScreen';
import { PaperCountScreen } from '../../features/governance/elections/PaperCountScreen';
import { RecountScreen } from '../../features/governance/elections/RecountScreen';
import { NewProxyScreen } from '../../features/governance/proxies/NewProxyScreen';
import { PaperProxyScreen } from '../../features/governance/proxies/PaperProxyScreen';
import { ProxyScreen } from '../../features/governance/proxies/ProxyScreen';
import { VoterCorrectionScreen } from '../../features/governance/voter-rolls/VoterCorrectionScreen';
import { VoterScreen } from '../../features/governance/voter-rolls/VoterScreen';
import { VotersScreen } from '../../features/governance/voter-rolls/VotersScreen';
import { getFormOptions, SAVED_FORM_OPTIONS } from '../form-options';
import { Stack } from '../stack';

export type ElectionRoutes = {
  Elections: undefined;
  Election: { electionId: string };
  /** Edits `election`, or starts a new one from `template`. */
  ElectionEditor: { election?: Election; template?: ElectionTemplate; meeting?: ElectionMeeting };
  OpenElection: { electionId: string };
  ExtendElection: { election: Election };
  CancelElection: { election: Election };
  Ballot: { electionId: string; unitId: string };
  PaperBallot: {
    electionId: string;
    unitId: string;
    unitLabel: string;
    isByProxy: boolean;
    isReplacement: boolean;
  };
  PaperCount: { election: Election };
  Recount: { electionId: string; ballotType: BallotType };
  ElectionRecords: { electionId: string };
  Voters: { electionId: string; rollId: string };
  Voter: { rollId: string; unitId: string };
  VoterCorrection: { rollId: string; unitId: string };
  Proxy: { meetingId: string };
  NewProxy: { meetingId: string; unitId: string; unitLabel: string };
  PaperProxy: { meetingId: string; unitId?: string; canCheckIn: boolean };
};

export const electionScreens = (
  <>
    <Stack.Screen name="Elections" component={ElectionsScreen} options={{ title: 'Votes' }} />
    <Stack.Screen name="Election" component={ElectionScreen} options={{ title: 'Vote' }} />
    <Stack.Screen
      name="ElectionEditor"
      component={ElectionEditorScreen}
      options={({ route }) => getFormOptions(route.params.election ? 'Edit vote' : 'New vote')}
    />
    <Stack.Screen name="OpenElection" component={OpenElectionScreen} options={{ title: 'Review' }} />
    <Stack.Screen
      name="ExtendElection"
      component={ExtendElectionScreen}
      options={getFormOptions('More time')}
    />
    <Stack.Screen
      name="CancelElection"
      component={CancelElectionScreen}
      options={{ ...getFormOptions('Cancel vote'), ...SAVED_FORM_OPTIONS }}
    />
    <Stack.Screen name="Ballot" component={BallotScreen} options={getFormOptions('Ballot')} />
    <Stack.Screen name="PaperBallot" component={PaperBallotScreen} options={getFormOptions('Paper ballot')} />
    <Stack.Screen name="PaperCount" component={PaperCountScreen} options={getFormOptions('Paper count')} />
    <Stack.Screen name="Recount" component={RecountScreen} options={{ title: 'Recount' }} />
    <Stack.Screen name="ElectionRecords" component={ElectionRecordsScreen} options={{ title: 'Entries' }} />
    <Stack.Screen name="Voters" component={VotersScreen} options={{ title: 'Voter list' }} />
    <Stack.Screen name="Voter" component={VoterScreen} options={{ title: 'Voter' }} />
    <Stack.Screen
      name="VoterCorrection"
      component={VoterCorrectionScreen}
      options={getFormOptions('Correction')}
    />
    <Stack.Screen name="Proxy" component={ProxyScreen} options={{ title: 'Your proxy' }} />
    <Stack.Screen name="NewProxy" component={NewProxyScreen} options={getFormOptions('Proxy')} />
    <Stack.Screen name="PaperProxy" component={PaperProxyScreen} options={getFormOptions('Paper proxy')} />
  </>
);
