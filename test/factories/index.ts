export * from './competitionFactory'
export * from './eventFactories'
export * from './playerFactory'
export * from './setFactories'
