<resources>
    <color name="accent">#e95c30</color>
    <color name="accent_strong">#bf4018</color>
    <color name="ground">#f8fbfe</color>
</resources>
