<!-- Written by `npm run artwork`. -->
<resources>
    <color name="card">#ffffff</color>
    <color name="green">#1d7731</color>
    <color name="charcoal">#111813</color>
</resources>
