import { codeOf, holds, type Finding } from '@debris/core/findings/finding';
import { FINDINGS, type FindingCode } from '@debris/core/findings/table';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import { Notice } from '../kit/notice';

/** Normal for tickets recorded offline. A sync clears them, so they are not shown as warnings. */
const CLEARED_BY_SYNC: FindingCode[] = ['missingLoad', 'missingCertification'];

export function Findings({ findings }: { findings: readonly Finding[] }) {
  return findings.map((finding) => {
    const code = codeOf(finding);
    const { title, explanation } = FINDINGS[code];
    return (
      <Notice
        key={finding}
        tone={CLEARED_BY_SYNC.includes(code) ? 'blue' : 'amber'}
        icon={holds(finding) ? CirclePause : Flag}
        title={`${holds(finding) ? 'Held' : 'Flagged'}: ${title}`}
        message={explanation}
      />
    );
  });
}
