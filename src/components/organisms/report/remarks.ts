import {
    listFindings,
    selectKeyFindings,
    summarizeTempo,
    TEMPO_SCOPES,
    type Finding,
    type FindingTopic,
} from '@/statistics'
import type { ReportSubject, ReportSubjects } from './reportSubject'
import { describeFinding, type Statement } from './reportText'
import { describeReadableTempo } from './tempoText'

const MAX_REMARK_COUNT = 3

/** A finding or a tempo warning in a player's words. */
export interface Remark extends Statement {
    subject: ReportSubject
    isWarning: boolean
}

function toRemark(finding: Finding, subjects: ReportSubjects): Remark {
    const subject = subjects[finding.subjectIndex]
    return { ...describeFinding(finding, subject.label), subject, isWarning: false }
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
            warnings.push({ title: namedTitle, message, subject, isWarning: true })
        }
    }
    return warnings
}

/** Every tempo warning, then the strongest findings up to three remarks in all. */
export function listKeyRemarks(subjects: ReportSubjects): Remark[] {
    const warnings = subjects.flatMap(subject => listTempoWarnings(subject, subjects.length > 1))
    const findings = selectKeyFindings(
        listFindings(subjects.map(({ counts }) => counts)),
        Math.max(0, MAX_REMARK_COUNT - warnings.length),
    )
    return [...warnings, ...findings.map(finding => toRemark(finding, subjects))]
}

export function listTopicRemarks(subjects: ReportSubjects, topic: FindingTopic): Remark[] {
    return listFindings(subjects.map(({ counts }) => counts))
        .filter(finding => finding.topic === topic)
        .slice(0, MAX_REMARK_COUNT)
        .map(finding => toRemark(finding, subjects))
}
