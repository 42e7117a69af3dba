<!doctype html><link rel="icon" href="data:," /><title>Fivebar is not running</title>
