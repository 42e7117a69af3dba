import {
    type Finding,
    type FindingTopic,
    listFindings,
    selectKeyFindings,
    summarizeTempo,
    TEMPO_SCOPES,
} from '@/statistics'
import type { ReportSubject, ReportSubjects } from './reportSubject'
import { describeFinding, type Statement } from './reportText'
import { describeReadableTempo } from './tempoText'

const MAX_REMARK_COUNT = 3

/** A finding or a tempo warning in a player's words. */
export interface Remark extends Statement {
    isWarning: boolean
}

/** Lists the remarks about `shown`, which are all of `subjects` or the one of a pane. */
export type RemarkLister = (subjects: ReportSubjects, shown: readonly ReportSubject[]) => Remark[]

function toRemark(finding: Finding, subjects: ReportSubjects): Remark {
    return { ...describeFinding(finding, subjects[finding.subjectIndex].label), isWarning: false }
}

/** The overall tempo is named only when no single habit explains it. */
function listTempoWarnings(subject: ReportSubject, hasOpponent: boolean): Remark[] {
    const warnings: Remark[] = []
    for (const scope of TEMPO_SCOPES) {
        if (scope === 'all' && warnings.length > 0) {
            break
        }
        const tempo = summarizeTempo(subject.counts, scope)
        if (tempo.state === 'readable') {
            const { title, message } = describeReadableTempo(scope, tempo)
            const namedTitle = hasOpponent ? `${subject.label}: ${title.toLowerCase()}` : title
            warnings.push({ title: namedTitle, message, isWarning: true })
        }
    }
    return warnings
}

function listShownFindings(subjects: ReportSubjects, shown: readonly ReportSubject[]): Finding[] {
    return listFindings(subjects.map(({ counts }) => counts)).filter(({ subjectIndex }) =>
        shown.includes(subjects[subjectIndex]),
    )
}

/** Every tempo warning of `shown`, then their strongest findings up to three remarks in all. */
export function listKeyRemarks(
    subjects: ReportSubjects,
    shown: readonly ReportSubject[],
): Remark[] {
    const warnings = shown.flatMap(subject => listTempoWarnings(subject, subjects.length > 1))
    const findings = selectKeyFindings(
        listShownFindings(subjects, shown),
        Math.max(0, MAX_REMARK_COUNT - warnings.length),
    )
    return [...warnings, ...findings.map(finding => toRemark(finding, subjects))]
}

export function createTopicRemarkLister(topic: FindingTopic): RemarkLister {
    return (subjects, shown) =>
        listShownFindings(subjects, shown)
            .filter(finding => finding.topic === topic)
            .slice(0, MAX_REMARK_COUNT)
            .map(finding => toRemark(finding, subjects))
}
