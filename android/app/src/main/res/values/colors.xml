<resources>
    <color name="cupola_accent">#3DDBC4</color>
    <color name="cupola_background">#0B0D10</color>
</resources>
