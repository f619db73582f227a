<!-- The same names and values as in theme/index.js. -->
<resources>
    <color name="page">#131313</color>
    <color name="card">#1E1E1E</color>
    <color name="forest">#415D43</color>
    <color name="sage">#709775</color>
</resources>
