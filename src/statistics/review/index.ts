export * from './goalTiming'
export * from './lineupChanges'
export * from './scoreCheck'
export * from './splitSuggestions'
