<?xml version="1.0" encoding="utf-8"?>
<!-- Each theme_ colour equals the one of the same name in src/constants/theme.ts. -->
<resources>
    <color name="theme_header">#1F3A89</color>
    <color name="theme_on_header">#FFFFFF</color>
    <color name="theme_on_header_secondary">#C4D4FF</color>
    <color name="theme_primary">#1F3A89</color>
    <color name="theme_accent">#F1C74B</color>
    <color name="theme_background">#F6F7FB</color>
    <color name="theme_surface">#FFFFFF</color>
    <color name="theme_border">#E3EAF2</color>
    <color name="theme_text">#0E172B</color>
    <color name="theme_text_secondary">#5B6475</color>
    <color name="theme_danger">#C81E1E</color>
    <color name="theme_danger_background">#FDECEC</color>
    <color name="theme_warning">#7A5600</color>
    <color name="theme_warning_background">#FCF3D6</color>
    <color name="theme_toast_danger">#FF8F8F</color>
    <color name="theme_corporate">#1F3A89</color>
    <color name="theme_consumption">#7A3EB1</color>
    <color name="theme_withholding">#0B7285</color>
    <color name="theme_resident">#8A5A2B</color>
    <color name="theme_social">#17794D</color>
    <color name="theme_labour">#B4480B</color>
    <color name="theme_annual">#B0306B</color>

    <color name="ic_launcher_background">#1F3A89</color>
</resources>
