"""Risk indicators: dated facts from the register that someone vetting a company should see."""
