import { codeOf, holds, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import { Notice } from '../kit/notice';

export function Findings({ findings }: { findings: readonly Finding[] }) {
  return findings.map((finding) => {
    const { title, explanation } = FINDINGS[codeOf(finding)];
    return (
      <Notice
        key={finding}
        tone="amber"
        icon={holds(finding) ? CirclePause : Flag}
        title={`${holds(finding) ? 'Held' : 'Flagged'}: ${title}`}
        message={explanation}
      />
    );
  });
}
