<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="theme_header">#172A63</color>
    <color name="theme_primary">#A9BDFF</color>
    <color name="theme_background">#0B1020</color>
    <color name="theme_surface">#151C30</color>
    <color name="theme_border">#27304A</color>
    <color name="theme_text">#EEF1F8</color>
    <color name="theme_text_secondary">#A3ACC0</color>
    <color name="theme_danger">#FF8F8F</color>
    <color name="theme_danger_background">#3D1C22</color>
    <color name="theme_warning">#F1C74B</color>
    <color name="theme_warning_background">#382F12</color>
    <color name="theme_corporate">#A9BDFF</color>
    <color name="theme_consumption">#CFA6F5</color>
    <color name="theme_withholding">#6BD0E2</color>
    <color name="theme_resident">#DDB48A</color>
    <color name="theme_social">#5FD39B</color>
    <color name="theme_labour">#FFA973</color>
    <color name="theme_annual">#F79AC4</color>
</resources>
