<!doctype html><title>Turnout</title>
